"""Temporary databases on the PostgreSQL server at DATABASE_URL."""

import uuid
from contextlib import contextmanager

import psycopg
from sqlalchemy import NullPool, create_engine, make_url

from berm.database import Base
from berm.migrations.commands import upgrade_schema
from berm.tracks.models import CatalogState
from tests.support.environment import POSTGRES_URL


def build_database_url(name):
    return make_url(POSTGRES_URL).set(database=name).render_as_string(hide_password=False)


def execute_sql(url, statement):
    with psycopg.connect(url, autocommit=True) as connection:
        connection.execute(statement)


def create_sync_engine(url):
    return create_engine(make_url(url).set(drivername="postgresql+psycopg"), poolclass=NullPool)


@contextmanager
def create_empty_database():
    name = f"berm_test_{uuid.uuid4().hex}"
    maintenance_url = build_database_url("postgres")
    execute_sql(maintenance_url, f"CREATE DATABASE {name}")
    execute_sql(maintenance_url, f"ALTER DATABASE {name} SET synchronous_commit = off")
    try:
        yield build_database_url(name)
    finally:
        execute_sql(maintenance_url, f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def create_migrated_database():
    with create_empty_database() as url:
        with create_sync_engine(url).begin() as connection:
            upgrade_schema(connection)
        yield url


def clear_tables(url):
    tables = [table for table in Base.metadata.sorted_tables if table is not CatalogState.__table__]
    execute_sql(url, ";".join(f"DELETE FROM {table.name}" for table in reversed(tables)))
