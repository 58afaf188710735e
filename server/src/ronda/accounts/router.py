"""Routes for signing in and for one's own account."""

from http import HTTPStatus

from fastapi import APIRouter

from ronda.accounts import service
from ronda.accounts.authentication import (
    BearerToken,
    CurrentUser,
    authenticate_token,
    load_current_user,
    renew_token,
    revoke_token,
)
from ronda.accounts.codes import redeem_code, send_code
from ronda.accounts.passwords import hash_new_password
from ronda.accounts.schemas import (
    Account,
    AccountDeleteRequest,
    EmailConfirmation,
    PasswordChangeRequest,
    ProfileChanges,
    ResetConfirmation,
    ResetRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from ronda.accounts.users import create_user
from ronda.database import DatabaseSession
from ronda.rate_limits import IP_RATE_LIMIT

router = APIRouter(tags=["accounts"])


@router.post("/auth/sign-up", dependencies=[IP_RATE_LIMIT])
def sign_up(body: SignUpRequest, session: DatabaseSession) -> SessionResponse:
    user = create_user(
        session,
        email=body.email,
        display_name=body.display_name,
        language=body.language,
        password_hash=hash_new_password(body.password),
    )
    return service.start_session(session, user=user)


@router.post("/auth/sign-in", dependencies=[IP_RATE_LIMIT])
def sign_in(body: SignInRequest, session: DatabaseSession) -> SessionResponse:
    user = service.authenticate_user(session, email=body.email, password=body.password)
    return service.start_session(session, user=user)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(token: BearerToken, session: DatabaseSession) -> None:
    """Succeeds for a token that has already ended, too."""
    revoke_token(session, token=token)


@router.post("/auth/request-reset", status_code=HTTPStatus.NO_CONTENT, dependencies=[IP_RATE_LIMIT])
def request_reset(body: ResetRequest, session: DatabaseSession) -> None:
    """Mail a reset code. The response is the same for an unknown address."""
    send_code(session, email=body.email, purpose="reset")


@router.post("/auth/confirm-reset", dependencies=[IP_RATE_LIMIT])
def confirm_reset(body: ResetConfirmation, session: DatabaseSession) -> SessionResponse:
    """Set the password, end every other session and sign in."""
    user = service.reset_password(session, email=body.email, code=body.code, password=body.password)
    return service.start_session(session, user=user)


@router.get("/me")
def get_account(token: BearerToken, session: DatabaseSession) -> Account:
    """Every sync starts here, so this call also keeps the session alive."""
    # As dependencies, these two calls would each run in another worker thread.
    user = load_current_user(authenticate_token(token, session), session)
    renew_token(session, token=token)
    return service.load_account(session, user=user)


@router.patch("/me")
def update_profile(body: ProfileChanges, user: CurrentUser, session: DatabaseSession) -> Account:
    service.update_profile(session, user=user, changes=body)
    return service.load_account(session, user=user)


@router.post("/me/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(
    body: PasswordChangeRequest, user: CurrentUser, token: BearerToken, session: DatabaseSession
) -> None:
    service.change_password(
        session,
        user=user,
        token=token,
        current_password=body.current_password,
        new_password=body.new_password,
    )


@router.post("/me/request-verification", status_code=HTTPStatus.NO_CONTENT)
def request_email_verification(user: CurrentUser, session: DatabaseSession) -> None:
    send_code(session, email=user.email, purpose="verification")


@router.post("/me/confirm-verification")
def confirm_email_verification(
    body: EmailConfirmation, user: CurrentUser, session: DatabaseSession
) -> Account:
    redeem_code(session, email=user.email, purpose="verification", code=body.code)
    return service.load_account(session, user=user)


@router.post("/me/delete", status_code=HTTPStatus.NO_CONTENT)
def delete_account(body: AccountDeleteRequest, user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_account(session, user=user, password=body.password)
