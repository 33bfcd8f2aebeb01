import os
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from shelflight.core.body_limits import MAX_PHOTO_BYTES
from tests.support.photos import build_image, post_upload, upload_photo
from tests.support.routes import get_error


@pytest.fixture
def round_trip_photo(client, member):
    def round_trip_photo(content):
        key = upload_photo(client, member, content)
        return client.get(f"/media/{key}", headers=member.headers).content

    return round_trip_photo


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_photo_with_orientation_6_comes_back_upright(round_trip_photo):
    sensor_image = Image.new("L", (80, 40), "white")
    sensor_image.paste("black", (0, 0, 40, 40))
    file = BytesIO()
    sensor_image.save(file, "JPEG", exif=build_exif(ExifTags.Base.Orientation, 6))

    image = Image.open(BytesIO(round_trip_photo(file.getvalue()))).convert("L")

    assert (image.size, image.getpixel((20, 10)), image.getpixel((20, 70))) == ((40, 80), 0, 255)


@pytest.mark.parametrize(
    "metadata",
    [
        {"exif": build_exif(ExifTags.Base.Artist, "private")},
        {"comment": "private"},
        {"xmp": b"private"},
        {"icc_profile": b"private"},
    ],
)
def test_metadata_is_dropped(round_trip_photo, metadata):
    content = build_image(**metadata)

    assert (b"private" in content, b"private" in round_trip_photo(content)) == (True, False)


@pytest.mark.parametrize(
    ("size", "expected_size"), [((3200, 800), (1600, 400)), ((320, 80), (320, 80))]
)
def test_photo_is_reduced_to_1600_px_and_never_enlarged(round_trip_photo, size, expected_size):
    assert Image.open(BytesIO(round_trip_photo(build_image(size)))).size == expected_size


def test_file_of_exactly_5_mb_is_accepted(client, member):
    assert post_upload(client, member, build_image().ljust(MAX_PHOTO_BYTES)).status_code == 201


@pytest.mark.parametrize("size", [MAX_PHOTO_BYTES + 1, MAX_PHOTO_BYTES * 2])
def test_file_above_5_mb_is_413(client, member, size):
    response = post_upload(client, member, build_image().ljust(size))

    assert get_error(response) == (413, "content_too_large")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg/>", id="text"),
        pytest.param(build_image(image_format="PNG"), id="png"),
        pytest.param(build_image()[:100], id="truncated header"),
        pytest.param(build_image((800, 600))[:3000], id="truncated pixels"),
    ],
)
def test_file_that_is_not_a_whole_jpeg_is_refused(client, member, content):
    assert get_error(post_upload(client, member, content)) == (422, "invalid_photo")


def test_excessive_pixel_size_is_refused_from_the_header(client, member):
    header = build_image((5000, 4000))[:1000]

    assert get_error(post_upload(client, member, header)) == (422, "too_many_pixels")


def test_interrupted_write_leaves_no_photo_file(client, settings, member, monkeypatch):
    def raise_disk_error(_):
        raise OSError("disk full")

    monkeypatch.setattr(os, "fsync", raise_disk_error)

    with pytest.raises(OSError, match="disk full"):
        upload_photo(client, member)

    assert list(settings.media_directory.glob("*.jpg")) == []
