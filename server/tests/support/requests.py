"""API calls that several test modules make."""

import re
from dataclasses import dataclass, field

from tests.support.jobs import run_queued_jobs


async def sign_in(client, email, password):
    return await client.post("/auth/login", json={"email": email, "password": password})


def extract_reset_token(message):
    return re.search(r"/reset-password\?token=(\S+)", message.get_content())[1]


async def request_reset_token(client, resources, mailbox, email):
    await client.post("/auth/forgot", json={"email": email})
    await run_queued_jobs(resources)
    return extract_reset_token(mailbox[-1])


@dataclass
class CatalogReplica:
    """The copy of the catalog that a phone keeps."""

    tracks: dict = field(default_factory=dict)
    cursor: str | None = None

    def apply_page(self, page):
        self.tracks |= {track["id"]: track for track in page["tracks"]}
        for track_id in page["removedIds"]:
            self.tracks.pop(track_id, None)
        self.cursor = page["cursor"]

    async def sync_page(self, client, account):
        parameters = {"cursor": self.cursor} if self.cursor else {}
        response = await client.get("/tracks", params=parameters, headers=account.headers)
        page = response.raise_for_status().json()
        self.apply_page(page)
        return page


async def download_catalog(client, account):
    replica = CatalogReplica()
    while (await replica.sync_page(client, account))["hasMore"]:
        pass
    return replica
