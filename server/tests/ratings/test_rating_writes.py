import asyncio

import pytest

from tests.factories import PASSWORD
from tests.support.ratings import (
    create_rating,
    get_catalog_rating,
    get_rating_page,
    put_rating,
    set_rating_hidden,
)


async def test_editing_a_rating_keeps_the_count(client, rider, track):
    await put_rating(client, rider, track, 4)

    summary = (await put_rating(client, rider, track, 2)).json()

    assert (summary["ratingAvg"], summary["ratingCount"]) == (2, 1)
    assert await get_catalog_rating(client, rider, track) == (2, 1)


async def test_deleting_the_only_rating_resets_the_average(client, rider, track):
    await put_rating(client, rider, track, 4)

    response = await client.delete(f"/tracks/{track.id}/rating", headers=rider.headers)

    assert (response.json()["ratingAvg"], response.json()["ratingCount"]) == (0, 0)


async def test_twenty_concurrent_ratings_give_the_exact_average(client, factory, rider, track):
    stars = [1, 2, 5, 5] * 5
    authors = [await factory.create_account() for _ in stars]

    await asyncio.gather(
        *(put_rating(client, item, track, stars[index]) for index, item in enumerate(authors))
    )

    assert await get_catalog_rating(client, rider, track) == (3.25, 20)


async def test_concurrent_ratings_by_one_rider_store_one(client, rider, track):
    responses = await asyncio.gather(*(put_rating(client, rider, track, 3) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}
    assert await get_catalog_rating(client, rider, track) == (3, 1)


async def test_rating_does_not_outdate_the_edit_form(client, rider, track):
    await put_rating(client, rider, track, 4)

    detail = (await client.get(f"/tracks/{track.id}", headers=rider.headers)).json()

    assert detail["version"] == 1


async def test_administrator_cannot_rate_their_track(client, track_admin, track):
    response = await put_rating(client, track_admin, track, 5)

    assert (response.status_code, response.json()["code"]) == (403, "cannot_rate_own_track")


async def test_pending_track_is_not_found_by_a_rider(client, factory, rider):
    track = await factory.create_track(status="pending")

    response = await put_rating(client, rider, track, 5)

    assert response.status_code == 404


async def test_pending_track_cannot_be_rated_by_a_moderator(client, factory, platform_admin):
    track = await factory.create_track(status="pending")

    response = await put_rating(client, platform_admin, track, 5)

    assert (response.status_code, response.json()["code"]) == (409, "track_not_published")


@pytest.mark.parametrize(
    ("stars", "comment", "expected_fields"),
    [
        (0, None, {"stars": "invalid"}),
        (6, None, {"stars": "invalid"}),
        (2.5, None, {"stars": "invalid"}),
        (True, None, {"stars": "invalid"}),
        (3, "x" * 501, {"comment": "too_long"}),
        (3, "a\x00b", {"comment": "invalid"}),
    ],
)
async def test_invalid_rating_names_its_field(
    client, rider, track, stars, comment, expected_fields
):
    response = await put_rating(client, rider, track, stars, comment)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


@pytest.mark.parametrize(("comment", "expected"), [("🏍" * 500, "🏍" * 500), ("  ", None)])
async def test_comment_is_stored(client, rider, track, comment, expected):
    rating = await create_rating(client, rider, track, comment=comment)

    assert rating["comment"] == expected


async def test_hidden_rating_stays_hidden_when_edited(client, rider, platform_admin, track):
    await set_rating_hidden(client, platform_admin, await create_rating(client, rider, track))

    rating = await create_rating(client, rider, track, stars=5)

    assert rating["hidden"]
    assert await get_catalog_rating(client, rider, track) == (0, 0)


async def test_hidden_rating_stays_hidden_when_deleted_and_given_again(
    client, rider, platform_admin, track
):
    await set_rating_hidden(client, platform_admin, await create_rating(client, rider, track))
    await client.delete(f"/tracks/{track.id}/rating", headers=rider.headers)

    rating = await create_rating(client, rider, track)

    assert rating["hidden"]


async def test_unhidden_rating_can_be_deleted_and_given_again(client, rider, platform_admin, track):
    path = f"/tracks/{track.id}/rating"
    await set_rating_hidden(client, platform_admin, await create_rating(client, rider, track))
    await client.delete(path, headers=rider.headers)
    second_rating = await create_rating(client, rider, track)
    await set_rating_hidden(client, platform_admin, second_rating, hidden=False)
    await client.delete(path, headers=rider.headers)

    rating = await create_rating(client, rider, track)

    assert not rating["hidden"]


async def test_account_deletion_recounts_the_rated_tracks(client, factory, rider, track):
    author = await factory.create_account()
    await put_rating(client, author, track, 1)
    await put_rating(client, rider, track, 5)

    await client.request("DELETE", "/me", json={"password": PASSWORD}, headers=author.headers)

    assert await get_catalog_rating(client, rider, track) == (5, 1)
    assert (await get_rating_page(client, rider, track))["distribution"] == [0, 0, 0, 0, 1]
