from django.core.mail import EmailMessage
from django.template.loader import render_to_string

from course.certificate_texts import TEXTS
from course.certification import get_certification
from course.models import CertificateDelivery


def build_certificate_message(delivery: CertificateDelivery) -> EmailMessage:
    texts = TEXTS[delivery.language]
    message = EmailMessage(
        subject=texts["subject"],
        body=render_to_string(
            f"course/certificate_mail.{delivery.language}.txt",
            {"name": delivery.name, "certification": get_certification()},
        ),
        to=[delivery.email],
        headers={"Message-ID": delivery.message_id},
    )
    with delivery.pdf.open() as pdf:
        message.attach(texts["file_name"], pdf.read(), "application/pdf")
    return message
