"""Requests that the rating and moderation tests share."""


async def put_rating(client, account, track, stars, comment=None):
    body = {"stars": stars, "comment": comment}
    return await client.put(f"/tracks/{track.id}/rating", json=body, headers=account.headers)


async def get_rating_page(client, account, track, **parameters):
    path = f"/tracks/{track.id}/ratings"
    response = await client.get(path, params=parameters, headers=account.headers)
    return response.raise_for_status().json()


async def create_rating(client, account, track, stars=1, comment=None):
    (await put_rating(client, account, track, stars, comment)).raise_for_status()
    return (await get_rating_page(client, account, track))["ownRating"]


async def set_rating_hidden(client, platform_admin, rating, *, hidden=True):
    path = f"/moderation/ratings/{rating['id']}/visibility"
    response = await client.put(path, json={"hidden": hidden}, headers=platform_admin.headers)
    response.raise_for_status()


async def get_catalog_rating(client, account, track):
    """Return the average and the count that a phone's track list shows."""
    catalog = (await client.get("/tracks", headers=account.headers)).json()
    [summary] = [item for item in catalog["tracks"] if item["id"] == str(track.id)]
    return summary["ratingAvg"], summary["ratingCount"]
