from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from berm.resources import Resources


@asynccontextmanager
async def run_relay(app: FastAPI, resources: Resources) -> AsyncIterator[None]:
    yield
