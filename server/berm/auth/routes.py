"""The /auth routes that do not answer with a profile. The others are in `berm.profile`."""

from fastapi import APIRouter, BackgroundTasks, Response

from berm.auth import password_resets, service, sign_ins
from berm.auth.dependencies import ClientAddress
from berm.auth.schemas import ForgotPasswordRequest, RefreshRequest, ResetPasswordRequest
from berm.dependencies import AppResources, WriteSession
from berm.errors import RateLimitedError

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/logout", status_code=204)
async def sign_out(body: RefreshRequest, session: WriteSession) -> None:
    await sign_ins.end_sign_in(session, body.refresh_token)


@router.post("/forgot", status_code=202, response_class=Response)
async def request_password_reset(
    body: ForgotPasswordRequest,
    address: ClientAddress,
    resources: AppResources,
    session: WriteSession,
    background_tasks: BackgroundTasks,
) -> None:
    await service.enforce_address_limit(resources, "reset request", address)
    try:
        await service.enforce_subject_limit(resources, "reset request", body.email)
    except RateLimitedError:
        # The answer is the same for every email, and the links already sent still work.
        return
    reset_id = await password_resets.create_reset_request(session, body.email)
    background_tasks.add_task(resources.enqueue_job, password_resets.SEND_RESET_MAIL_JOB, reset_id)


@router.post("/reset", status_code=204)
async def reset_password(
    body: ResetPasswordRequest, address: ClientAddress, resources: AppResources
) -> None:
    await password_resets.reset_password(resources, body, address)
