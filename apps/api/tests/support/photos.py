from io import BytesIO

from PIL import Image


def build_image(size=(40, 30), image_format="JPEG", **save_options):
    file = BytesIO()
    Image.new("RGB", size, "teal").save(file, image_format, **save_options)
    return file.getvalue()


def post_upload(client, account, content):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return client.post("/uploads", files=files, headers=account.headers)


def upload_photo(client, account, content=None):
    """Upload a JPEG and return its key."""
    return post_upload(client, account, content or build_image()).raise_for_status().json()["key"]
