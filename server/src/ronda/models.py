"""Imports every module that declares tables, which completes `Base.metadata`."""

import ronda.accounts.models
import ronda.billing.models
import ronda.companies.models
import ronda.customers.models
import ronda.follow_ups.models
import ronda.forms.models
import ronda.jobs.models
import ronda.mail.models
import ronda.media.models
import ronda.members.models
import ronda.rate_limits
import ronda.reports.models
import ronda.sync.models
import ronda.visits.models  # noqa: F401
from ronda.database import Base

metadata = Base.metadata
