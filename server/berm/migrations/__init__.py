"""Alembic migrations. They are part of the package, so that a wheel can migrate."""
