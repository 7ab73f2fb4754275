from functools import partial
from typing import Any

from django.db import transaction

from course.models import CertificateDelivery


def delete_certificate_file(instance: CertificateDelivery, **kwargs: Any) -> None:
    """Delete the stored PDF once the deletion of its row has been committed."""
    transaction.on_commit(partial(instance.pdf.delete, save=False))
