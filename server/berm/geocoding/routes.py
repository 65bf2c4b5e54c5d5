from typing import Annotated

from fastapi import APIRouter, Query

from berm.dependencies import ReadSession
from berm.geocoding import service
from berm.geocoding.schemas import Place

router = APIRouter(tags=["geocoding"])


@router.get("/geocode")
async def search_places(
    q: Annotated[str, Query(max_length=200)], session: ReadSession
) -> list[Place]:
    """Find towns and villages by name, most likely first. Data: GeoNames, CC BY 4.0.

    It takes no token, so that a rider's choice of place is not linked to the account.
    """
    return await service.search_places(session, q)
