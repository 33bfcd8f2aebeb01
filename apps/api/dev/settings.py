from shelflight.core.settings import Settings


class DevSettings(Settings):
    database_url: str = "postgresql:///shelflight"
