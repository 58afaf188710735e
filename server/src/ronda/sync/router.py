"""Routes of push, pull and the event stream."""

from functools import partial
from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy import Connection
from sse_starlette import EventSourceResponse

from ronda.accounts.authentication import BearerToken, CurrentUserId, authenticate_token, hash_token
from ronda.clock import get_current_time
from ronda.database import DatabaseSession, create_session, run_with_connection
from ronda.permissions import require_access
from ronda.sync.events import CounterPoller, Subscriber
from ronda.sync.pull import read_change_page
from ronda.sync.push import commit_operations
from ronda.sync.schemas import ChangePage, PushRequest, PushResponse

router = APIRouter(tags=["sync"])


@router.post("/sync/operations")
async def push_operations(request: PushRequest, token: BearerToken) -> PushResponse:
    """Apply queued operations, each at most once, and answer them in order."""
    push = partial(commit_operations, token=token, request=request, received_at=get_current_time())
    return PushResponse(results=await run_with_connection(push))


@router.get("/companies/{company_id}/changes", response_model=ChangePage)
async def pull_changes(company_id: UUID, token: BearerToken, cursor: str = "") -> Response:
    """Return the next page of the records that the caller may see."""

    def read_page(connection: Connection) -> str:
        connection.execution_options(isolation_level="REPEATABLE READ")
        # Ending with a rollback would make psycopg discard its prepared statements.
        with create_session(connection) as session, session.begin():
            user_id = authenticate_token(token, session)
            access = require_access(session, user_id=user_id, company_id=company_id)
            return read_change_page(connection, access=access, encoded_cursor=cursor)

    return Response(await run_with_connection(read_page), media_type="application/json")


@router.get("/companies/{company_id}/events", response_class=EventSourceResponse)
def stream_events(
    company_id: UUID,
    request: Request,
    token: BearerToken,
    user_id: CurrentUserId,
    session: DatabaseSession,
) -> EventSourceResponse:
    """Send the company's change counter, in `counter` and `heartbeat` events, until an `end`."""
    require_access(session, user_id=user_id, company_id=company_id)
    poller: CounterPoller = request.app.state.counter_poller
    # The library's pings are comments, which a client cannot observe.
    return EventSourceResponse(
        poller.generate_events(Subscriber(hash_token(token), company_id)), ping=0
    )
