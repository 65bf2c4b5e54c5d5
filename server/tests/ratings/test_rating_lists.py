import uuid

from berm.pagination import PAGE_SIZE
from berm.ratings.models import TrackRating
from tests.support.ratings import (
    create_rating,
    get_catalog_rating,
    get_rating_page,
    set_rating_hidden,
)


async def hide_author(client, account, author_id):
    return await client.put(f"/me/hidden-authors/{author_id}", headers=account.headers)


async def test_unrated_track_has_an_empty_page(client, rider, track):
    page = await get_rating_page(client, rider, track)

    assert page == {"items": [], "nextCursor": None, "distribution": [0] * 5, "ownRating": None}


async def test_page_lists_the_newest_rating_first(client, factory, rider, track):
    await create_rating(client, rider, track, 2)
    await create_rating(client, await factory.create_account(display_name="Dani R."), track, 5)

    page = await get_rating_page(client, rider, track)

    assert [item["authorName"] for item in page["items"]] == ["Dani R.", "Alex Rider"]
    assert page["distribution"] == [0, 1, 0, 0, 1]
    assert page["ownRating"] == page["items"][1]


async def test_pages_hold_each_rating_once_when_times_are_equal(client, factory, rider, track):
    authors = [await factory.create_account() for _ in range(PAGE_SIZE + 2)]
    await factory.insert_rows(
        *(TrackRating(track_id=track.id, user_id=author.id, stars=3) for author in authors)
    )

    first_page = await get_rating_page(client, rider, track)
    last_page = await get_rating_page(client, rider, track, cursor=first_page["nextCursor"])

    author_ids = [item["authorId"] for item in first_page["items"] + last_page["items"]]
    assert sorted(author_ids) == sorted(str(author.id) for author in authors)
    assert last_page["nextCursor"] is None


async def test_malformed_cursor_is_refused(client, rider, track):
    response = await client.get(f"/tracks/{track.id}/ratings?cursor=abc", headers=rider.headers)

    assert (response.status_code, response.json()["fields"]) == (422, {"cursor": "invalid"})


async def test_ratings_of_an_archived_track_are_not_found(client, factory, rider):
    track = await factory.create_track(status="archived")

    response = await client.get(f"/tracks/{track.id}/ratings", headers=rider.headers)

    assert response.status_code == 404


async def test_hidden_rating_leaves_the_list_and_the_distribution(
    client, rider, track_admin, platform_admin, track
):
    await set_rating_hidden(client, platform_admin, await create_rating(client, rider, track))

    page = await get_rating_page(client, track_admin, track)

    assert (page["items"], page["distribution"]) == ([], [0] * 5)


async def test_hidden_author_is_omitted_only_for_the_rider_who_hid_them(
    client, factory, rider, track_admin, track
):
    rating = await create_rating(client, await factory.create_account(), track, 2)

    await hide_author(client, rider, rating["authorId"])

    assert (await get_rating_page(client, rider, track))["items"] == []
    assert (await get_rating_page(client, track_admin, track))["items"] == [rating]
    assert await get_catalog_rating(client, rider, track) == (2, 1)


async def test_profile_counts_an_author_who_was_hidden_twice_once(client, rider, track_admin):
    await hide_author(client, rider, track_admin.id)
    await hide_author(client, rider, track_admin.id)

    profile = (await client.get("/me", headers=rider.headers)).json()

    assert profile["hiddenAuthorCount"] == 1


async def test_clearing_hidden_authors_shows_their_ratings(client, factory, rider, track):
    rating = await create_rating(client, await factory.create_account(), track)
    await hide_author(client, rider, rating["authorId"])

    await client.delete("/me/hidden-authors", headers=rider.headers)

    assert (await get_rating_page(client, rider, track))["items"] == [rating]


async def test_rider_cannot_hide_their_own_ratings(client, rider):
    response = await hide_author(client, rider, rider.id)

    assert response.status_code == 422


async def test_unknown_author_is_not_found(client, rider):
    response = await hide_author(client, rider, uuid.uuid4())

    assert response.status_code == 404
