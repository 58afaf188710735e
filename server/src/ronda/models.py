"""Imports every module that declares tables, which completes `Base.metadata`."""

import ronda.accounts.models
import ronda.billing.models
import ronda.companies.models
import ronda.mail.models
import ronda.members.models
import ronda.rate_limits  # noqa: F401
from ronda.database import Base

metadata = Base.metadata
