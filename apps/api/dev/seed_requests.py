from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageDraw
from sqlalchemy.orm import Session

from shelflight.curation.requests.service import approve_request, reject_request
from shelflight.media.service import store_photo
from shelflight.models.user import User
from shelflight.nutrition.data_files import load_data_file
from shelflight.product_requests.schemas import ProductRequestCreate
from shelflight.product_requests.service import submit_request


@dataclass(frozen=True)
class SampleRequest:
    name: str
    brand: str
    store: str
    color: str
    notes: str = ""
    label_text: str | None = None
    is_approved: bool = False
    reject_reason: str | None = None


def seed_requests(session: Session, author: User, media_directory: Path) -> None:
    for sample in load_data_file("dev", "requests.yaml", list[SampleRequest]):
        files = [draw_pack_photo(f"{sample.brand}\n\n{sample.name}", sample.color, font_size=76)]
        if sample.label_text:
            files.append(draw_pack_photo(sample.label_text, sample.color, font_size=48))
        body = ProductRequestCreate(
            name=sample.name,
            brand=sample.brand,
            store=sample.store,
            notes=sample.notes,
            photo_keys=[store_photo(session, author, file, media_directory).key for file in files],
        )
        request = submit_request(session, author, body)
        if sample.is_approved:
            approve_request(session, request.id)
        elif sample.reject_reason:
            reject_request(session, request.id, sample.reject_reason)


def draw_pack_photo(text: str, color: str, font_size: int) -> BytesIO:
    """Return a JPEG of `text` on a white panel, on a background of `color`."""
    image = Image.new("RGB", (1200, 1600), color)
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((100, 140, 1100, 1460), radius=48, fill="white")
    canvas.multiline_text((600, 800), text, "black", anchor="mm", spacing=22, font_size=font_size)
    file = BytesIO()
    image.save(file, "JPEG")
    return file
