"""Template rendering, and the HTML form of the errors that a page can meet."""

from collections.abc import Callable, Coroutine
from typing import Any, NamedTuple

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, PackageLoader

from berm.auth.password_resets import InvalidResetTokenError
from berm.database import OUTAGE_ERRORS
from berm.errors import NotFoundError, RateLimitedError

# The reset page's address holds a token, so no page is cached or named in a Referer header.
PAGE_HEADERS = {
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": "default-src 'self'; form-action 'self'; frame-ancestors 'none'",
}

templates = Jinja2Templates(
    env=Environment(
        loader=PackageLoader("berm.pages"), autoescape=True, trim_blocks=True, lstrip_blocks=True
    )
)


class Message(NamedTuple):
    title: str
    text: str
    status_code: int = 200
    has_app_link: bool = False


INVALID_LINK = Message(
    "This link doesn’t work",
    "It may be incomplete, or the track may no longer be listed.",
    status_code=404,
    has_app_link=True,
)
EXPIRED_RESET_LINK = Message(
    "This link has expired",
    "A reset link works once, for one hour. Tap “Forgot password?” in Berm to get a new one.",
    status_code=400,
    has_app_link=True,
)
TOO_MANY_ATTEMPTS = Message("Too many attempts", "Wait a little, then try again.", status_code=429)
UNAVAILABLE = Message("Berm is unavailable", "Try again in a few minutes.", status_code=503)


def render_page(
    request: Request, template_name: str, status_code: int = 200, **values: object
) -> Response:
    values["support_email"] = request.app.state.settings.support_email
    return templates.TemplateResponse(request, template_name, values, status_code, PAGE_HEADERS)


def render_message(request: Request, message: Message) -> Response:
    return render_page(request, "message.html", **message._asdict())


class PageRoute(APIRoute):
    """A route that answers errors with a page instead of JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except (NotFoundError, RequestValidationError):
                return render_message(request, INVALID_LINK)
            except InvalidResetTokenError:
                return render_message(request, EXPIRED_RESET_LINK)
            except RateLimitedError:
                return render_message(request, TOO_MANY_ATTEMPTS)
            except OUTAGE_ERRORS:
                return render_message(request, UNAVAILABLE)

        return handle_page_request
