"""A phone's copy of one company, as far as pulls build it."""

from collections import defaultdict
from uuid import UUID

from ronda.sync.schemas import ChangePage

COLLECTIONS = ("members", "forms", "formVersions", "customers", "sites", "visits", "followUps")


class Replica:
    def __init__(self, client):
        self.client = client
        self.cursor = None
        self.records = defaultdict(dict)
        """Each collection's records by UUID."""

    def pull_page(self):
        page = self.client.pull_page(self.cursor)
        # The server forwards PostgreSQL's JSON, so every page is checked against the schema here.
        ChangePage.model_validate(page, extra="forbid")
        if page["isReset"]:
            self.records.clear()
        for name in COLLECTIONS:
            self.records[name] |= {UUID(record["id"]): record for record in page[name]}
        for removal in page["removals"]:
            self.records[f"{removal['entity']}s"].pop(UUID(removal["id"]), None)
        self.cursor = page["cursor"]
        return page

    def pull_all_pages(self):
        pages = [self.pull_page()]
        while pages[-1]["hasMore"]:
            pages.append(self.pull_page())
        return pages


def create_replica(client):
    """Return a replica that has pulled everything."""
    replica = Replica(client)
    replica.pull_all_pages()
    return replica


def pull_records(client, collection):
    return create_replica(client).records[collection]


def pull_visit(client, visit_id):
    return pull_records(client, "visits")[visit_id]
