"""Log configuration that keeps tokens and hints of a rider's position out of the logs."""

import logging

UNLOGGED_PATH_PREFIXES = ("/geocode", "/media/")


def filter_access_record(record: logging.LogRecord) -> bool:
    """Drop uvicorn's access record for an unlogged path, and the query string from the others."""
    assert isinstance(record.args, tuple)
    client_address, method, target, *rest = record.args
    path = str(target).partition("?")[0]
    record.args = (client_address, method, path, *rest)
    return not path.startswith(UNLOGGED_PATH_PREFIXES)


def configure_logging() -> None:
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    logging.getLogger("uvicorn.access").addFilter(filter_access_record)
