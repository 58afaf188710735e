"""The groups of callers, and the loop that makes one request as each of them."""

from tests.support.snapshots import read_all_rows, replace_all_rows

ADMIN = {"admin"}
OFFICE = ADMIN | {"manager"}
AUTHOR = {"author"}
CREW = AUTHOR | {"field"}
MEMBERS = OFFICE | CREW | {"viewer"}
OUTSIDERS = {"other_admin", "requested", "invited", "removed_admin", "removed_field"}
USERS = MEMBERS | OUTSIDERS
EVERYONE = USERS | {"anonymous"}
VISIT_READERS = MEMBERS - {"field"}
FOLLOW_UP_READERS = OFFICE | AUTHOR

ALLOWED = "allowed"


def build_outcomes(allowed_callers, *, member_error="forbidden", **overrides):
    """Return `ALLOWED`, or the expected error code, for each caller."""
    return {
        "anonymous": "unauthenticated",
        **dict.fromkeys(OUTSIDERS, "notFound"),
        **dict.fromkeys(MEMBERS, member_error),
        **dict.fromkeys(allowed_callers, ALLOWED),
        **overrides,
    }


def collect_outcomes(scenario, get_outcome):
    """Call `get_outcome` with each caller on the same rows. A refusal must change none of them."""
    initial_rows = read_all_rows()
    outcomes = {}
    for name, client in scenario.callers.items():
        outcomes[name] = get_outcome(client)
        if changed_rows := read_all_rows() ^ initial_rows:
            assert outcomes[name] == ALLOWED, f"{name} was refused, but changed {changed_rows}."
            replace_all_rows(initial_rows)
    return outcomes
