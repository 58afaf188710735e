from contextlib import ExitStack, contextmanager

from sqlalchemy.exc import OperationalError

from ronda.database import EXTRA_CONNECTIONS, MAX_REQUEST_SESSIONS, get_engine
from ronda.sync import events as events_module
from tests.support.clients import read_error
from tests.support.concurrency import wait_until
from tests.support.records import build_visit_payload, create_customer, remove_member


def parse_events(response):
    for line in response.iter_lines():
        field_name, _, value = line.partition(": ")
        if field_name == "event":
            event_name = value
        elif field_name == "data":
            yield event_name, int(value)


@contextmanager
def open_stream(client):
    with client.stream("GET", f"/companies/{client.company_id}/events") as response:
        assert response.status_code == 200
        yield parse_events(response)


def test_stream_sends_the_current_counter_and_each_change(viewer, field_user, form):
    initial_counter = viewer.pull_page()["changeCounter"]

    with open_stream(viewer) as events:
        assert next(events) == ("counter", initial_counter)
        result = field_user.apply_operation("visit.submit", build_visit_payload(form))
        assert next(events) == ("counter", result["changeCounter"])


def test_stream_sends_only_heartbeats_while_another_company_changes(
    admin, other_admin, monkeypatch
):
    monkeypatch.setattr(events_module, "HEARTBEAT_INTERVAL_SECONDS", 0.5)

    with open_stream(admin) as events:
        change_counter = next(counter for name, counter in events if name == "counter")
        create_customer(other_admin)
        assert next(events) == ("heartbeat", change_counter)


def test_stream_ends_when_the_member_is_removed(admin, viewer):
    with open_stream(viewer) as events:
        next(events)
        remove_member(admin, viewer)
        assert list(events) == [("end", 0)]


def test_stream_ends_at_sign_out(admin):
    with open_stream(admin) as events:
        next(events)
        admin.post("/auth/sign-out")
        assert list(events) == [("end", 0)]


def test_change_after_sign_out_is_not_sent(admin, viewer):
    with open_stream(viewer) as events:
        next(events)
        viewer.post("/auth/sign-out")
        create_customer(admin)
        assert list(events) == [("end", 0)]


def test_non_member_cannot_open_a_stream(other_admin, company_id):
    assert read_error(other_admin.get(f"/companies/{company_id}/events")) == (404, "notFound")


def test_open_streams_hold_no_connection(admin):
    stream_count = MAX_REQUEST_SESSIONS + EXTRA_CONNECTIONS + 10

    with ExitStack() as stack:
        streams = [stack.enter_context(open_stream(admin)) for _ in range(stream_count)]

        assert {next(events)[0] for events in streams} == {"counter"}
        assert wait_until(lambda: get_engine().pool.checkedout() == 0)


def test_stream_survives_a_failed_poll(admin, monkeypatch):
    read_counters = events_module._read_authorized_counters

    def raise_once(_subscribers):
        monkeypatch.setattr(events_module, "_read_authorized_counters", read_counters)
        raise OperationalError(None, None, ConnectionError("Injected fault."))

    monkeypatch.setattr(events_module, "_read_authorized_counters", raise_once)

    with open_stream(admin) as events:
        assert next(events)[0] == "counter"
