"""FastAPI dependencies for the process's resources and for database sessions."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from berm.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_read_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    async with resources.database.read() as session:
        yield session


async def open_write_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    async with resources.database.begin() as session:
        yield session


# A session takes its connection at its first statement. With scope="function" it commits and
# releases the connection before the response, and therefore before any background task.
ReadSession = Annotated[AsyncSession, Depends(open_read_session, scope="function")]
WriteSession = Annotated[AsyncSession, Depends(open_write_session, scope="function")]
