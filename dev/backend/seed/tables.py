import tomllib
from pathlib import Path
from typing import Any


def read_tables(name: str) -> list[dict[str, Any]]:
    """Return the array of tables `name` from the file `name`.toml."""
    with Path(__file__).with_name(f"{name}.toml").open("rb") as file:
        tables: list[dict[str, Any]] = tomllib.load(file)[name]
    return tables
