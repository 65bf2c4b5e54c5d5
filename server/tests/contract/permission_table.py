"""The status that each route gives each caller."""

import uuid
from dataclasses import dataclass

from tests.factories import PASSWORD, build_track_body

CALLERS = ("anonymous", "rider", "other_track_admin", "track_admin", "platform_admin")


@dataclass
class Rule:
    route: str
    # In the order of CALLERS.
    statuses: tuple
    json: dict | None = None
    query: dict | None = None
    track_state: str = "published"


def allow_anyone(status):
    return (status, status, status, status, status)


def allow_signed_in(status):
    return (401, status, status, status, status)


def allow_editors(status, refusal=403):
    return (401, refusal, refusal, status, status)


def allow_platform_admin(status):
    return (401, 403, 403, 403, status)


CREDENTIALS = {"email": "new@example.com", "password": PASSWORD}
REGISTRATION = {**CREDENTIALS, "displayName": "Marta", "acceptedTerms": True}
PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": PASSWORD}
NOTICE = {"id": str(uuid.uuid4()), "category": "race", "title": "Race day", "body": "On Sunday"}
CLAIM = {"message": "I run this track.", "contact": "600 123 456"}
TRACK = build_track_body()

# fmt: off
RULES = [
    Rule("GET /health", allow_anyone(200)),
    Rule("GET /geocode", allow_anyone(200), query={"q": "Madrid"}),
    Rule("GET /media/{key}", allow_anyone(200)),
    Rule("GET /media/{key}/thumbnail", allow_anyone(200)),

    # These take their credential from the request itself, and no bearer token substitutes for it.
    Rule("POST /auth/register", allow_anyone(201), REGISTRATION),
    Rule("POST /auth/login", allow_anyone(401), CREDENTIALS),
    Rule("POST /auth/refresh", allow_anyone(401), {"refreshToken": "unknown"}),
    Rule("POST /auth/logout", allow_anyone(204), {"refreshToken": "unknown"}),
    Rule("POST /auth/forgot", allow_anyone(202), CREDENTIALS),
    Rule("POST /auth/reset", allow_anyone(400), {"token": "unknown", "password": PASSWORD}),
    Rule("GET /reset-password", allow_anyone(400), query={"token": "unknown"}),
    Rule("POST /reset-password", allow_anyone(404)),
    Rule("POST /delete-account", allow_anyone(422)),

    Rule("GET /delete-account", allow_anyone(200)),
    Rule("GET /terms", allow_anyone(200)),
    Rule("GET /privacy", allow_anyone(200)),
    Rule("GET /t/{track_id}", allow_anyone(200)),
    Rule("GET /t/{track_id}", allow_anyone(404), track_state="pending"),

    Rule("GET /me", allow_signed_in(200)),
    Rule("PATCH /me", allow_signed_in(200), {"units": "mi"}),
    Rule("DELETE /me", allow_signed_in(204), {"password": PASSWORD}),
    Rule("POST /me/password", allow_signed_in(204), PASSWORD_CHANGE),
    Rule("PUT /me/push-token", allow_signed_in(204), {"pushToken": "device"}),
    Rule("GET /me/tracks", allow_signed_in(200)),
    Rule("GET /me/claims", allow_signed_in(200)),
    Rule("PUT /me/hidden-authors/{author_id}", allow_signed_in(204)),
    Rule("DELETE /me/hidden-authors", allow_signed_in(204)),

    Rule("GET /time-zones", allow_signed_in(200)),
    Rule("GET /tracks", allow_signed_in(200)),
    Rule("POST /tracks", allow_signed_in(201), TRACK),
    Rule("GET /tracks/{track_id}", allow_signed_in(200)),
    Rule("GET /tracks/{track_id}", allow_editors(200, refusal=404), track_state="pending"),
    Rule("PUT /tracks/{track_id}", allow_editors(200), TRACK),
    Rule("PUT /tracks/{track_id}", allow_editors(200, refusal=404), TRACK, track_state="pending"),
    Rule("POST /tracks/{track_id}/confirmation", allow_editors(200)),
    Rule("PUT /tracks/{track_id}/follow", allow_signed_in(204)),
    Rule("DELETE /tracks/{track_id}/follow", allow_signed_in(204)),

    # No file is sent, so 422 means that the caller passed authorization.
    Rule("POST /tracks/{track_id}/photo", allow_editors(422)),
    Rule("POST /tracks/{track_id}/video", allow_editors(422)),
    Rule("DELETE /tracks/{track_id}/photo", allow_editors(204)),
    Rule("DELETE /tracks/{track_id}/video", allow_editors(204)),

    Rule("GET /tracks/{track_id}/ratings", allow_signed_in(200)),
    Rule("GET /tracks/{track_id}/ratings", allow_editors(200, refusal=404), track_state="archived"),
    Rule("PUT /tracks/{track_id}/rating", (401, 200, 200, 403, 200), {"stars": 4}),
    Rule("DELETE /tracks/{track_id}/rating", allow_signed_in(200)),

    Rule("GET /notices", allow_signed_in(200)),
    Rule("POST /notices/read", allow_signed_in(200), {"throughSequence": 0}),
    Rule("GET /notices/updates", allow_signed_in(200)),
    Rule("GET /tracks/{track_id}/notices", allow_signed_in(200)),
    Rule("GET /tracks/{track_id}/notices", allow_editors(200, refusal=404), track_state="archived"),
    Rule("GET /tracks/{track_id}/sent-notices", allow_editors(200)),
    Rule("POST /tracks/{track_id}/notices", allow_editors(201), NOTICE),
    Rule("POST /notices/{notice_id}/withdrawal", allow_editors(200)),
    Rule("POST /notices/{notice_id}/closure-end", allow_editors(200)),

    Rule("POST /tracks/{track_id}/claims", allow_signed_in(204), CLAIM, track_state="unclaimed"),
    Rule("POST /tracks/{track_id}/reports", allow_signed_in(204), {"reason": "wrong_position"}),
    Rule("POST /ratings/{rating_id}/reports", allow_signed_in(204), {}),

    Rule("GET /moderation/counts", allow_platform_admin(200)),
    Rule("GET /moderation/pending-tracks", allow_platform_admin(200)),
    Rule("GET /moderation/orphaned-tracks", allow_platform_admin(200)),
    Rule("GET /moderation/tracks", allow_platform_admin(200)),
    Rule("GET /moderation/tracks/{track_id}", allow_platform_admin(200)),
    Rule("POST /moderation/tracks/{track_id}/approval", allow_platform_admin(200),
         track_state="pending"),
    Rule("POST /moderation/tracks/{track_id}/rejection", allow_platform_admin(200),
         {"reason": "Duplicate"}, track_state="pending"),
    Rule("POST /moderation/tracks/{track_id}/archival", allow_platform_admin(200)),
    Rule("POST /moderation/tracks/{track_id}/restoration", allow_platform_admin(200),
         track_state="archived"),
    Rule("DELETE /moderation/tracks/{track_id}/orphan-flag", allow_platform_admin(200)),
    Rule("POST /moderation/tracks/{track_id}/administrators", allow_platform_admin(200),
         {"email": "author@example.com"}),
    Rule("DELETE /moderation/tracks/{track_id}/administrators/{user_id}",
         allow_platform_admin(200)),
    Rule("GET /moderation/tracks/{track_id}/ratings", allow_platform_admin(200)),
    Rule("PUT /moderation/ratings/{rating_id}/visibility", allow_platform_admin(204),
         {"hidden": True}),
    Rule("GET /moderation/claims", allow_platform_admin(200)),
    Rule("POST /moderation/claims/{claim_id}/approval", allow_platform_admin(204)),
    Rule("POST /moderation/claims/{claim_id}/rejection", allow_platform_admin(204)),
    Rule("GET /moderation/reports", allow_platform_admin(200)),
    Rule("POST /moderation/reports/{report_id}/resolution", allow_platform_admin(204)),
]
# fmt: on
