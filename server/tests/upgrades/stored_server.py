"""The location of each release's stored server, and its temporary installation."""

from base64 import b64decode, b64encode
from contextlib import contextmanager
from pathlib import Path

import psycopg

from ronda.media.storage import get_store, read_object, write_object
from tests.support.servers import switch_to_empty_database

RELEASES_DIRECTORY = Path(__file__).parent / "releases"


def encode_media(company_id):
    """Return the Base64 content of the company's stored objects, by key."""
    keys = (entry["path"] for entry in get_store().list().collect())
    return {key: b64encode(read_object(key)).decode() for key in keys if str(company_id) in key}


@contextmanager
def restore_release(directory, encoded_media):
    """Point the server at a copy of the release's database, which is not yet migrated."""
    for key, content in encoded_media.items():
        write_object(key, b64decode(content))
    with switch_to_empty_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute((directory / "database.sql").read_bytes())
        yield
