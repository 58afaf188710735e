"""Routes of push, pull and the event stream.

Push and pull authenticate and serialize inside the route, since FastAPI would hand each of those
steps to another worker thread.
"""

from uuid import UUID

from fastapi import APIRouter, Request, Response
from sse_starlette import EventSourceResponse

from ronda.accounts.authentication import BearerToken, CurrentUserId, authenticate_token, hash_token
from ronda.clock import get_current_time
from ronda.database import DatabaseSession
from ronda.permissions import require_access
from ronda.sync.events import CounterPoller, Subscriber
from ronda.sync.pull import read_change_page
from ronda.sync.push import commit_operations
from ronda.sync.schemas import ChangePage, PushRequest, PushResponse

router = APIRouter(tags=["sync"])


@router.post("/sync/operations", response_model=PushResponse)
def push_operations(request: PushRequest, token: BearerToken, session: DatabaseSession) -> Response:
    """Apply queued operations, each at most once, and answer them in order."""
    received_at = get_current_time()
    user_id = authenticate_token(token, session)
    results = commit_operations(session, user_id=user_id, request=request, received_at=received_at)
    return Response(PushResponse(results=results).model_dump_json(), media_type="application/json")


@router.get("/companies/{company_id}/changes", response_model=ChangePage)
def pull_changes(
    company_id: UUID, token: BearerToken, session: DatabaseSession, cursor: str = ""
) -> Response:
    """Return the next page of the records that the caller may see."""
    with session.begin():
        connection = session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        user_id = authenticate_token(token, session)
        access = require_access(session, user_id=user_id, company_id=company_id)
        page = read_change_page(connection, access=access, encoded_cursor=cursor)
    return Response(page, media_type="application/json")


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
