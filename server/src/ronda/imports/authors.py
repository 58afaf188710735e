"""Decides under whose name each imported visit is stored."""

from uuid import UUID

from sqlalchemy import select

from ronda.accounts.models import User
from ronda.imports.placeholders import can_own_records, resolve_placeholder
from ronda.imports.report import ImportContext
from ronda.imports.rows import SourceRow, fold_name
from ronda.members.models import Membership
from ronda.schemas import Language

_UNKNOWN_AUTHOR_NAMES: dict[Language, str] = {"en": "Unknown author", "es": "Autor desconocido"}


class AuthorDirectory:
    def __init__(self, context: ImportContext) -> None:
        # The lock makes a concurrent verification wait, so that it finds this import's visits.
        members = context.session.execute(
            select(User, Membership.status)
            .join(Membership)
            .where(Membership.company_id == context.company.id, User.deleted_at.is_(None))
            .with_for_update(read=True, of=User)
        )
        self._context = context
        self._author_ids: dict[str, UUID] = {}
        self._users_by_identity: dict[str, list[User]] = {}
        for user, status in members:
            self._users_by_identity[user.email] = [user]
            # Anyone can choose a name, so it identifies only a person whom an admin has let in.
            if status in ("active", "invited") and "@" not in user.display_name:
                self._users_by_identity.setdefault(fold_name(user.display_name), []).append(user)

    def resolve_author(self, author: str, row: SourceRow) -> UUID:
        """Return the user id for `author`: an address, a name, or empty."""
        identity = fold_name(author)
        if identity not in self._author_ids:
            self._author_ids[identity] = self._select_user(author, row).id
        return self._author_ids[identity]

    def _select_user(self, author: str, row: SourceRow) -> User:
        context = self._context
        match self._users_by_identity.get(fold_name(author), []):
            case [user] if can_own_records(user):
                return user
            case [user]:
                identity, display_name = user.email, user.display_name
                message = f"{user.email} receives these visits after entering a mailed code."
            case _:
                identity = fold_name(author)
                display_name = author or _UNKNOWN_AUTHOR_NAMES[context.company.default_language]
                message = f"{author!r} matches no single member. The visits keep that name."
        if author:
            context.report.warnings.append(row.build_issue("conflictingValue", message, "author"))
        return resolve_placeholder(context, identity=identity, display_name=display_name)
