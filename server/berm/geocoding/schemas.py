from berm.schemas import ResponseModel


class Place(ResponseModel):
    """A GeoNames place. `label` is its name, a comma and a space, then what tells it apart."""

    label: str
    lat: float
    lng: float
