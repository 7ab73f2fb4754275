import re
from io import BytesIO

import pytest
from pypdf import PdfReader

from course.certificate_mail import build_certificate_message
from course.models import CertificateDelivery, CourseEnrollment
from course.tests.builders import RECIPIENT, extract_text

CERTIFICATION_WORDS = re.compile(
    "certified|reimbursable|course id|zertifiziert|erstattungsfähig|kurs-id", re.IGNORECASE
)


@pytest.fixture
def request_message(api_client, completed_course):
    """Return a function that requests the certificate and returns its e-mail and its PDF."""

    def send_request(**fields):
        assert api_client.post("/course/certificate", RECIPIENT | fields).status_code == 200
        message = build_certificate_message(CertificateDelivery.objects.get())
        return message, message.attachments[0].content

    return send_request


def test_name_is_printed_as_typed(request_message):
    name = "Şükrü Łukasz Мария <b>&"

    message, pdf = request_message(name=name)

    assert name in extract_text(pdf)
    assert name in message.body


def test_longest_name_fits_on_one_a4_page(request_message, settings):
    settings.COURSE_PROVIDER, settings.COURSE_ID = "Sleep Ltd, 1 Long Street, Berlin", "KU-1"

    _, pdf = request_message(name="W" * 100, language="de")

    [page] = PdfReader(BytesIO(pdf)).pages
    assert (round(page.mediabox.width), round(page.mediabox.height)) == (595, 842)


def test_every_font_is_embedded(request_message):
    _, pdf = request_message()

    fonts = PdfReader(BytesIO(pdf)).pages[0]["/Resources"]["/Font"].values()
    assert all("/FontFile2" in font.get_object().get("/FontDescriptor", {}) for font in fonts)


@pytest.mark.parametrize(
    ("language", "expected_texts"),
    [
        ("en", ["1 March 2026", "10 March 2026", "7 of 7", "79.00 EUR", "Insurance number"]),
        ("de", ["01.03.2026", "10.03.2026", "7 von 7", "79,00 EUR", "Versichertennummer"]),
    ],
)
def test_certificate_has_the_fields_that_insurers_ask_for(
    request_message, language, expected_texts
):
    _, pdf = request_message(language=language)

    assert [text for text in expected_texts if text not in extract_text(pdf)] == []


def test_fee_comes_from_the_settings_if_the_receipt_has_no_price(request_message, settings):
    settings.COURSE_FEE = "75.00 EUR"
    CourseEnrollment.objects.update(fee=None)

    _, pdf = request_message(fee="999.00 EUR")

    assert "75.00 EUR" in extract_text(pdf)


@pytest.mark.parametrize(("language", "expected_word"), [("en", "invoice"), ("de", "Rechnung")])
def test_mail_explains_the_invoice(request_message, language, expected_word):
    message, _ = request_message(language=language)

    assert expected_word in message.body


@pytest.mark.parametrize("language", ["en", "de"])
def test_uncertified_course_claims_no_certification(request_message, settings, language):
    settings.COURSE_PROVIDER, settings.COURSE_ID = "", "KU-1"

    message, pdf = request_message(language=language)

    assert CERTIFICATION_WORDS.findall(message.body + extract_text(pdf)) == []


def test_certified_course_states_its_id(request_message, settings):
    settings.COURSE_PROVIDER, settings.COURSE_ID = "Sleep Ltd", "KU-1"

    message, pdf = request_message()

    assert "KU-1" in extract_text(pdf)
    assert "KU-1" in message.body
