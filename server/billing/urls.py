from django.urls import path

from billing.views import PurchaseView

urlpatterns = [path("purchases", PurchaseView.as_view())]
