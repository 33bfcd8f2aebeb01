import logging


def remove_query_string(record: logging.LogRecord) -> bool:
    """Filter an access log record. Query strings hold exclusions, which are health data."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def configure_access_log() -> None:
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
