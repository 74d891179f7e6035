from django.urls import path, re_path

from packs.views import AudioView, PackCatalogView, PackView

urlpatterns = [
    path("packs", PackCatalogView.as_view()),
    path("packs/<str:tenseId>", PackView.as_view()),
    re_path(r"^audio/(?P<sha256>[0-9a-f]{64})\.mp3$", AudioView.as_view()),
]
