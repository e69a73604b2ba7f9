import factory

from notices.models import Notice


class NoticeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notice

    title = factory.Sequence(lambda index: f"Notice {index}")
    body = "Read the revised procedure before your next contract."
