"""Renders the certificate of participation as one A4 page."""

from datetime import datetime
from io import BytesIO
from pathlib import Path
from typing import Any
from xml.sax.saxutils import escape
from zoneinfo import ZoneInfo

from django.conf import settings
from django.utils import dateformat, formats, timezone, translation
from reportlab.lib.colors import HexColor, white
from reportlab.lib.enums import TA_CENTER
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, Paragraph, SimpleDocTemplate, Spacer, Table

from course.certificate_texts import TEXTS
from course.certification import get_certification
from course.models import REQUIRED_QUIZ_COUNT, REQUIRED_ROUTINE_COUNT, CourseEnrollment

FONT_DIRECTORY = Path(__file__).parent / "fonts"
# The name has its own font, which covers more alphabets.
NAME_FONT = TTFont("DejaVuSerif", FONT_DIRECTORY / "DejaVuSerif.ttf")
pdfmetrics.registerFont(NAME_FONT)
pdfmetrics.registerFont(TTFont("Nunito", FONT_DIRECTORY / "Nunito_400Regular.ttf"))
pdfmetrics.registerFont(TTFont("Nunito-Bold", FONT_DIRECTORY / "Nunito_700Bold.ttf"))

NAVY = HexColor("#16305A")
GOLD = HexColor("#F0C674")
GREY = HexColor("#55607A")
LIGHT_GREY = HexColor("#D5DAE6")

LABEL = ParagraphStyle("label", fontName="Nunito", fontSize=10.5, leading=15, textColor=GREY)
VALUE = ParagraphStyle("value", LABEL, fontName="Nunito-Bold", textColor=NAVY)
LEAD = ParagraphStyle("lead", LABEL, fontSize=12, leading=17, alignment=TA_CENTER)
TITLE = ParagraphStyle("title", VALUE, fontSize=27, leading=34, alignment=TA_CENTER)
NAME = ParagraphStyle("name", TITLE, fontName="DejaVuSerif", fontSize=20, leading=26)
FOOTER = ParagraphStyle("footer", LEAD, fontSize=8.5, leading=12)

COLUMN_WIDTHS = [55 * mm, 105 * mm]
# A table otherwise refers to Helvetica, which is not embedded.
CELL_FONT = ("FONTNAME", (0, 0), (-1, -1), "Nunito")


def find_unprintable_characters(name: str) -> str:
    return "".join(
        character for character in name if ord(character) not in NAME_FONT.face.charToGlyph
    )


def build_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    # ReportLab parses a paragraph's text as markup.
    return Paragraph(escape(text), style)


def format_date(instant: datetime | None, enrollment: CourseEnrollment, language: str) -> str:
    local_time = timezone.localtime(instant, ZoneInfo(enrollment.time_zone))
    return dateformat.format(local_time, TEXTS[language]["date_format"])


def format_fee(enrollment: CourseEnrollment, language: str) -> str:
    if enrollment.fee is None:
        return settings.COURSE_FEE or TEXTS[language]["fee_unknown"]
    with translation.override(language):
        return f"{formats.number_format(enrollment.fee, 2)} {enrollment.fee_currency}"


def list_course_details(enrollment: CourseEnrollment, language: str) -> dict[str, str]:
    """Return the rows of the table, keyed by the text key of their label."""
    texts = TEXTS[language]
    details = {"course": texts["course_title"], "format": texts["online"]}
    if certification := get_certification():
        details |= {"format": texts["certified_online"], "course_id": certification.course_id}
    return details | {
        "provider": settings.COURSE_PROVIDER or "Moonstep",
        "started": format_date(enrollment.purchased_at, enrollment, language),
        "completed": format_date(enrollment.completed_at, enrollment, language),
        "units": texts["unit_counts"].format(
            quizzes=REQUIRED_QUIZ_COUNT, routines=REQUIRED_ROUTINE_COUNT
        ),
        "fee": format_fee(enrollment, language),
    }


def build_details_table(enrollment: CourseEnrollment, language: str) -> Table:
    rows = [
        [build_paragraph(TEXTS[language][key], LABEL), build_paragraph(value, VALUE)]
        for key, value in list_course_details(enrollment, language).items()
    ]
    style: list[Any] = [
        CELL_FONT,
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LINEABOVE", (0, 0), (-1, 0), 1.5, GOLD),
        ("LINEBELOW", (0, 0), (-1, -1), 0.5, LIGHT_GREY),
        ("TOPPADDING", (0, 0), (-1, -1), 5),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 5),
    ]
    return Table(rows, COLUMN_WIDTHS, style=style)


def build_blank_fields(language: str) -> Table:
    texts = TEXTS[language]
    rows = [[build_paragraph(texts["participant_section"], VALUE), ""]] + [
        [build_paragraph(texts[key], LABEL), ""]
        for key in ["birth_date", "insurance_number", "signature"]
    ]
    style: list[Any] = [
        CELL_FONT,
        ("SPAN", (0, 0), (1, 0)),
        ("LINEBELOW", (1, 1), (1, -1), 0.7, GREY),
    ]
    return Table(rows, COLUMN_WIDTHS, rowHeights=11 * mm, style=style)


def draw_letterhead(canvas: Canvas, document: SimpleDocTemplate) -> None:
    page_width, page_height = A4
    baseline = page_height - 20 * mm
    moon_x = page_width / 2 - 20 * mm
    canvas.setFillColor(NAVY)
    canvas.rect(0, page_height - 34 * mm, page_width, 34 * mm, stroke=0, fill=1)
    canvas.setFillColor(GOLD)
    canvas.circle(moon_x, baseline + 2.5 * mm, 6 * mm, stroke=0, fill=1)
    canvas.setFillColor(NAVY)
    canvas.circle(moon_x + 3 * mm, baseline + 4 * mm, 5 * mm, stroke=0, fill=1)
    canvas.setFillColor(white)
    canvas.setFont("Nunito-Bold", 22)
    canvas.drawString(moon_x + 9 * mm, baseline, "Moonstep")


def render_certificate(enrollment: CourseEnrollment, name: str, language: str) -> bytes:
    texts = TEXTS[language]
    footer = texts["footer"].format(
        date=format_date(timezone.now(), enrollment, language), reference=enrollment.id
    )
    flowables: list[Flowable] = [
        build_paragraph(texts["title"], TITLE),
        Spacer(0, 8 * mm),
        build_paragraph(texts["lead"], LEAD),
        Spacer(0, 3 * mm),
        build_paragraph(name, NAME),
        Spacer(0, 3 * mm),
        build_paragraph(texts["statement"], LEAD),
        Spacer(0, 10 * mm),
        build_details_table(enrollment, language),
        Spacer(0, 5 * mm),
        build_blank_fields(language),
        Spacer(0, 12 * mm),
        build_paragraph(footer, FOOTER),
    ]
    output = BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=A4,
        topMargin=46 * mm,
        bottomMargin=8 * mm,
        leftMargin=22 * mm,
        rightMargin=22 * mm,
        title=texts["title"],
        author="Moonstep",
        lang=language,
        initialFontName="Nunito",
    )
    document.build(flowables, onFirstPage=draw_letterhead)
    return output.getvalue()
