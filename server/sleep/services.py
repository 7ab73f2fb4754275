from datetime import date
from uuid import UUID, uuid5


def derive_sleep_entry_id(child_id: UUID, night: date) -> UUID:
    """Return the id that every device derives for this child and night."""
    return uuid5(child_id, night.isoformat())
