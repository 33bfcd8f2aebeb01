from importlib.resources import files
from typing import TypeVar

import yaml
from pydantic import TypeAdapter

DataT = TypeVar("DataT")


def load_data_file(package: str, file_name: str, data_type: type[DataT]) -> DataT:
    """Parse the YAML file `data/<file_name>` of `package` and validate it as `data_type`."""
    text = (files(package) / "data" / file_name).read_text(encoding="utf-8")
    return TypeAdapter(data_type).validate_python(yaml.load(text, Loader=yaml.CSafeLoader))
