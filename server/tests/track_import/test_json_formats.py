import pytest

TAGS = {"sport": "motocross", "name": "Valle Rojo"}
BOUNDS = {"minlat": 41.55, "minlon": 2.24, "maxlat": 41.57, "maxlon": 2.26}
CORNER_NODES = [
    {"type": "node", "id": 8, "lat": 41.55, "lon": 2.24},
    {"type": "node", "id": 9, "lat": 41.57, "lon": 2.26},
]
POINT = {"type": "Point", "coordinates": [2.25, 41.56, 120]}
RING = [[2.24, 41.55], [2.26, 41.55], [2.26, 41.57], [2.24, 41.55]]


def build_way(way_id=1, tags=TAGS, **fields):
    return {"type": "way", "id": way_id, "tags": tags, **(fields or {"bounds": BOUNDS})}


def build_collection(*features):
    return {
        "type": "FeatureCollection",
        "features": [{"type": "Feature", "geometry": POINT, **feature} for feature in features],
    }


@pytest.mark.parametrize(
    "elements",
    [
        [{"type": "node", "id": 1, "tags": TAGS, "lat": 41.56, "lon": 2.25}],
        [build_way(center={"lat": 41.56, "lon": 2.25})],
        [build_way(bounds=BOUNDS)],
        [build_way(nodes=[8, 9]), *CORNER_NODES],
        [
            {"type": "relation", "id": 1, "tags": TAGS, "members": [{"type": "way", "ref": 2}]},
            build_way(2, {}, nodes=[8, 9]),
            *CORNER_NODES,
        ],
    ],
    ids=["node", "out-center", "out-geom", "recursed-way", "recursed-relation"],
)
async def test_overpass_output_mode_gives_the_position(import_file, select_tracks, elements):
    await import_file({"elements": elements})

    assert await select_tracks("name", "lat", "lng") == [("Valle Rojo", 41.56, 2.25)]


async def test_overpass_answer_imported_twice_adds_only_its_tracks_once(import_file, select_tracks):
    elements = [
        build_way(1, {"sport": "karting; Motocross", "name": "Valle Rojo"}),
        build_way(2, {"sport": "motocross"}),
        build_way(3, {"sport": "karting", "name": "Kartódromo"}),
        build_way(4, {"sport": "motocross", "name": "Old track", "disused": "yes"}),
        build_way(5, {"name": "Pit lane"}),
    ]

    await import_file({"elements": elements})
    await import_file({"elements": elements})

    assert await select_tracks("name", "source_id") == [("Valle Rojo", "way/1")]


async def test_openstreetmap_contact_tags_are_read(import_file, select_tracks):
    tags = TAGS | {
        "contact:phone": "+34 600 000 000; +34 611 111 111",
        "contact:email": "info@valle.es",
        "contact:website": "valle.es",
    }

    await import_file({"elements": [build_way(tags=tags)]})

    assert await select_tracks("phone", "email", "website") == [
        ("+34 600 000 000", "info@valle.es", "https://valle.es/")
    ]


async def test_overpass_element_without_a_position_is_reported(import_file):
    result = await import_file({"elements": [build_way(1), build_way(2, nodes=[8])]})

    assert "Skipped way/2: latitude is missing" in result.output


@pytest.mark.parametrize(
    "geometry",
    [
        POINT,
        {"type": "Point", "coordinates": ["2.25", "41.56"]},
        {"type": "LineString", "coordinates": RING},
        {"type": "MultiPolygon", "coordinates": [[RING]]},
        {"type": "GeometryCollection", "geometries": [POINT]},
    ],
    ids=lambda geometry: geometry["type"],
)
async def test_geojson_geometry_gives_its_center(import_file, select_tracks, geometry):
    properties = {"Name": "Valle Rojo", "type": "enduro"}

    await import_file(build_collection({"properties": properties, "geometry": geometry}))

    assert await select_tracks("name", "type", "lat", "lng", "source") == [
        ("Valle Rojo", "enduro", 41.56, 2.25, None)
    ]


@pytest.mark.parametrize(
    "feature",
    [
        {"id": "relation/1", "properties": TAGS | {"type": "multipolygon"}},
        {"properties": TAGS | {"@id": "relation/1"}},
        {"id": "relation/1", "properties": {"type": "relation", "tags": TAGS}},
    ],
    ids=["feature-id", "id-property", "nested-tags"],
)
async def test_geojson_export_of_openstreetmap_keeps_its_credit(
    import_file, select_tracks, feature
):
    other_sport = {"id": "way/2", "properties": {"sport": "karting", "name": "Kartódromo"}}

    await import_file(build_collection(feature, other_sport))

    assert await select_tracks("source_id", "source") == [("relation/1", "openstreetmap")]


async def test_invalid_features_are_reported_by_number(import_file):
    document = build_collection({"properties": TAGS}, {"geometry": None}, {"geometry": "x"})

    result = await import_file(document)

    assert "Skipped feature 2: latitude is missing" in result.output
    assert "Skipped feature 3: not a valid GeoJSON Feature" in result.output
