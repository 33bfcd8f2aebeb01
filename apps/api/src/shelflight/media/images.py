from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from shelflight.core.errors import InvalidInputError

MAX_PIXEL_COUNT = 16_000_000
MAX_EDGE_PIXELS = 1600
JPEG_QUALITY = 80


def sanitize_jpeg(file: BinaryIO) -> bytes:
    """Decode the JPEG in `file` and return it upright, within 1600 px and without metadata."""
    try:
        with Image.open(file, formats=["JPEG"]) as image:
            # Only the header has been read at this point.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS), reducing_gap=1)
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise InvalidInputError(
            "too_many_pixels", "That photo is too large. Photos can have up to 16 megapixels."
        ) from error
    except OSError as error:
        raise InvalidInputError(
            "invalid_photo", "That file is damaged or isn’t a JPEG photo. Take the photo again."
        ) from error
    # Pillow would otherwise copy the JPEG comment from `info` to the output.
    upright_image.info.clear()
    output = BytesIO()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
