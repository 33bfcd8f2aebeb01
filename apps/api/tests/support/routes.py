import json
import re
from pathlib import Path
from uuid import UUID

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def list_routes():
    """Return the method and an example path of every operation in the OpenAPI file."""
    paths = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))["paths"]
    return [
        (method.upper(), re.sub(r"\{\w+\}", str(UUID(int=0)), path))
        for path, operations in paths.items()
        for method in operations
    ]


def get_error(response):
    return response.status_code, response.json()["error"]
