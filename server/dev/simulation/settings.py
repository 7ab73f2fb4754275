"""Settings of the server that the sync simulation drives."""

from dev.test_settings import *  # noqa: F403
from dev.test_settings import DATABASES

DEBUG = False
ROOT_URLCONF = "dev.simulation.urls"

# The database is recreated for each run, so a commit need not wait for the disk.
DATABASES["default"]["NAME"] += "_simulation"
DATABASES["default"]["OPTIONS"]["options"] = "-c synchronous_commit=off"

# Small pages make the short histories of the simulation span several of them.
SYNC_PAGE_SIZE = 20
