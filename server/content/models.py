"""Articles and quizzes. An editor changes a working copy; the app receives published snapshots."""

from typing import Any

from django.core.exceptions import ValidationError
from django.core.validators import MinValueValidator
from django.db import models

from content.markdown import validate_markdown

LANGUAGES = ["en", "de"]
MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 5


class Category(models.TextChoices):
    """The topics of the Learn tab. The app holds their titles and icons."""

    HOW_CHILDREN_SLEEP = "how-children-sleep", "How children sleep"
    BEDTIME_ROUTINES = "bedtime-routines", "Bedtime routines"
    ROOM_AND_DAYTIME = "room-and-daytime", "Room and daytime"
    FALLING_ASLEEP = "falling-asleep", "Falling asleep"
    NIGHT_WAKINGS = "night-wakings", "Night wakings"
    FEARS_AND_NIGHTMARES = "fears-and-nightmares", "Fears and nightmares"
    KEEPING_IT_UP = "keeping-it-up", "Keeping it up and getting help"


class Status(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"
    WITHDRAWN = "withdrawn"


class ContentItem(models.Model):
    id = models.SlugField("slug", primary_key=True, max_length=60, help_text="Cannot be changed.")
    category = models.CharField("topic", max_length=30, choices=Category)
    title_en = models.CharField("title (English)", max_length=80)
    title_de = models.CharField("title (German)", max_length=80, blank=True)
    status = models.CharField(max_length=10, choices=Status, default=Status.DRAFT, editable=False)
    # True from `load_content` until an editor changes the item.
    is_managed_by_loader = models.BooleanField(default=False, editable=False)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.title_en


class Article(ContentItem):
    position = models.PositiveSmallIntegerField(default=1, help_text="The order within the topic.")
    summary_en = models.CharField("summary (English)", max_length=160, blank=True)
    summary_de = models.CharField("summary (German)", max_length=160, blank=True)
    body_en = models.TextField(
        "body (English)", max_length=20_000, blank=True, validators=[validate_markdown]
    )
    body_de = models.TextField(
        "body (German)", max_length=20_000, blank=True, validators=[validate_markdown]
    )
    # The catalog version of the last publication or withdrawal; 0 for a draft.
    version = models.PositiveIntegerField(default=0, editable=False)
    # The API payloads of the last publication, one per language.
    snapshot = models.JSONField(default=list, blank=True, editable=False)


class CatalogVersion(models.Model):
    """One row: the cursor of `GET /articles`. Its row lock serialises changes of status."""

    number = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return str(self.number)


class Quiz(ContentItem):
    class Meta:
        verbose_name_plural = "quizzes"


class Question(models.Model):
    quiz = models.ForeignKey(Quiz, on_delete=models.CASCADE, related_name="questions")
    position = models.PositiveSmallIntegerField(default=1)
    text_en = models.CharField("question (English)", max_length=200)
    options_en = models.TextField("options (English)", max_length=1000, help_text="One per line.")
    explanation_en = models.TextField("explanation (English)", max_length=500)
    text_de = models.CharField("question (German)", max_length=200)
    options_de = models.TextField(
        "options (German)", max_length=1000, help_text="In the order of the English options."
    )
    explanation_de = models.TextField("explanation (German)", max_length=500)
    correct_option = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1)], help_text="The line of the correct option, from 1."
    )

    class Meta:
        ordering = ["position", "id"]

    def __str__(self) -> str:
        return self.text_en

    def list_options(self, language: str) -> list[str]:
        lines = getattr(self, f"options_{language}").splitlines()
        return [line.strip() for line in lines if line.strip()]

    def clean(self) -> None:
        option_count = len(self.list_options("en"))
        if not MIN_OPTION_COUNT <= option_count <= MAX_OPTION_COUNT:
            raise ValidationError(
                {"options_en": f"Enter {MIN_OPTION_COUNT} to {MAX_OPTION_COUNT} options."}
            )
        if len(self.list_options("de")) != option_count:
            raise ValidationError({"options_de": f"Enter {option_count} options, as in English."})
        if self.correct_option and self.correct_option > option_count:
            raise ValidationError({"correct_option": f"Enter a number from 1 to {option_count}."})


class QuizVersion(models.Model):
    """An immutable publication of a quiz, kept so that a late attempt can be graded."""

    quiz = models.ForeignKey(Quiz, on_delete=models.CASCADE, related_name="versions")
    number = models.PositiveIntegerField()
    # The API payloads, one per language. All languages have the same `correctIndex` values.
    snapshot = models.JSONField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["quiz", "number"], name="unique_quiz_version")
        ]

    def __str__(self) -> str:
        return f"{self.quiz_id} version {self.number}"

    def list_questions(self) -> list[dict[str, Any]]:
        return list(self.snapshot[0]["questions"])
