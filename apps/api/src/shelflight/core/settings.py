from pathlib import Path

from pydantic import Field, HttpUrl, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Server settings, read from the upper-case environment variables of the same names."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    port: int = Field(default=8000, ge=1, le=65535)
    public_base_url: HttpUrl | None = None
    media_directory: Path = Path("media")
    apple_client_id: str | None = None
    google_client_id: str | None = None

    @field_validator("database_url")
    @classmethod
    def check_database_scheme(cls, database_url: str) -> str:
        if not database_url.startswith(("postgresql://", "postgres://")):
            raise ValueError("expected an address such as postgresql://user:password@host/database")
        return database_url
