"""The editor's back office. Saving changes the working copy; only publishing reaches the app."""

from collections.abc import Callable, Iterable
from typing import Any, TypeVar

from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied, ValidationError
from django.db import models
from django.forms import ModelForm, Textarea
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.urls import URLPattern, path

from content import publishing
from content.markdown import render_markdown
from content.models import Article, ContentItem, Question, Quiz, Status
from content.snapshots import Snapshot, build_article_snapshot, build_quiz_snapshot

Item = TypeVar("Item", bound=ContentItem)

admin.site.site_header = admin.site.site_title = "Moonstep back office"
admin.site.site_url = None


class ContentItemAdmin(admin.ModelAdmin[Item]):
    list_display = ["title_en", "category", "describe_status"]
    list_filter = ["status", "category"]
    search_fields = ["id", "title_en", "title_de"]
    actions = ["publish_items", "withdraw_items"]

    publish_item: Callable[[Item], None]
    withdraw_item: Callable[[Item], None]
    is_up_to_date: Callable[[Item], bool]
    build_preview: Callable[[Item], Snapshot]

    @admin.display(description="Status", ordering="status")
    def describe_status(self, item: Item) -> str:
        if item.status == Status.PUBLISHED and not self.is_up_to_date(item):
            return "Published, with unpublished changes"
        return Status(item.status).label

    def get_readonly_fields(self, request: HttpRequest, obj: Item | None = None) -> list[str]:
        return ["id", "describe_status"] if obj else ["describe_status"]

    def has_delete_permission(self, request: HttpRequest, obj: Item | None = None) -> bool:
        """Phones and attempts refer to an item that was published, so it can only be withdrawn."""
        is_deletable = obj is None or obj.status == Status.DRAFT
        return is_deletable and super().has_delete_permission(request, obj)

    def save_model(
        self, request: HttpRequest, obj: Item, form: ModelForm[Item], change: bool
    ) -> None:
        obj.is_managed_by_loader = False
        super().save_model(request, obj, form, change)

    def change_status(
        self, request: HttpRequest, items: Iterable[Item], apply_change: Callable[[Item], None]
    ) -> None:
        for item in items:
            try:
                apply_change(item)
            except ValidationError as error:
                self.message_user(request, f"“{item}”: {error.message}", messages.ERROR)
            else:
                message = f"“{item}” is {item.status}."
                self.message_user(request, message, messages.SUCCESS)
                self.log_change(request, item, message)

    @admin.action(description="Publish", permissions=["change"])
    def publish_items(self, request: HttpRequest, items: Iterable[Item]) -> None:
        self.change_status(request, items, self.publish_item)

    @admin.action(description="Withdraw", permissions=["change"])
    def withdraw_items(self, request: HttpRequest, items: Iterable[Item]) -> None:
        self.change_status(request, items, self.withdraw_item)

    def handle_workflow_button(self, request: HttpRequest, item: Item) -> HttpResponse:
        button = request.POST["workflow"]
        if button == "publish":
            self.publish_items(request, [item])
        elif button == "withdraw":
            self.withdraw_items(request, [item])
        page = "preview" if button == "preview" else "change"
        return redirect(f"admin:content_{self.opts.model_name}_{page}", item.pk)

    def response_add(
        self, request: HttpRequest, obj: Item, post_url_continue: str | None = None
    ) -> HttpResponse:
        if "workflow" in request.POST:
            return self.handle_workflow_button(request, obj)
        return super().response_add(request, obj, post_url_continue)

    def response_change(self, request: HttpRequest, obj: Item) -> HttpResponse:
        if "workflow" in request.POST:
            return self.handle_workflow_button(request, obj)
        return super().response_change(request, obj)

    def get_urls(self) -> list[URLPattern]:
        preview_url = path(
            "<slug:item_id>/preview/",
            self.admin_site.admin_view(self.render_preview),
            name=f"content_{self.opts.model_name}_preview",
        )
        return [preview_url, *super().get_urls()]

    def render_preview(self, request: HttpRequest, item_id: str) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        item = get_object_or_404(self.model, pk=item_id)
        context: dict[str, Any] = {
            **self.admin_site.each_context(request),
            "title": f"Preview of “{item}”",
            "opts": self.opts,
            "item": item,
            "translations": self.build_preview(item),
        }
        return render(request, "admin/content/preview.html", context)


@admin.register(Article)
class ArticleAdmin(ContentItemAdmin[Article]):
    ordering = ["category", "position"]
    fieldsets = [
        (None, {"fields": ["describe_status", "id", "category", "position"]}),
        ("English", {"fields": ["title_en", "summary_en", "body_en"]}),
        ("German", {"fields": ["title_de", "summary_de", "body_de"]}),
    ]
    formfield_overrides = {models.TextField: {"widget": Textarea({"rows": 24, "cols": 100})}}

    publish_item = staticmethod(publishing.publish_article)
    withdraw_item = staticmethod(publishing.withdraw_article)
    is_up_to_date = staticmethod(publishing.is_article_up_to_date)

    @staticmethod
    def build_preview(article: Article) -> Snapshot:
        return [
            {**payload, "bodyHtml": render_markdown(payload["bodyMd"])}
            for payload in build_article_snapshot(article)
        ]


class QuestionInline(admin.StackedInline[Question, Quiz]):
    model = Question
    extra = 0
    max_num = publishing.MAX_QUESTION_COUNT
    formfield_overrides = {models.TextField: {"widget": Textarea({"rows": 4, "cols": 80})}}


@admin.register(Quiz)
class QuizAdmin(ContentItemAdmin[Quiz]):
    ordering = ["category", "id"]
    fields = ["describe_status", "id", "category", "title_en", "title_de"]
    inlines = [QuestionInline]

    publish_item = staticmethod(publishing.publish_quiz)
    withdraw_item = staticmethod(publishing.withdraw_quiz)
    is_up_to_date = staticmethod(publishing.is_quiz_up_to_date)
    build_preview = staticmethod(build_quiz_snapshot)
