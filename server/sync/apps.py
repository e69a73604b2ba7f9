from typing import Any

from django.apps import AppConfig
from django.db.models.signals import post_delete, post_save


class SyncConfig(AppConfig):
    name = "sync"

    def ready(self) -> None:
        from accounts.models import Session, User
        from sync.publisher import publish_change

        def publish_user_change(instance: User, **kwargs: Any) -> None:
            publish_change(user_id=instance.id)

        def publish_session_end(instance: Session, **kwargs: Any) -> None:
            if instance.end_reason:
                publish_change(user_id=instance.user_id)

        post_save.connect(publish_user_change, sender=User, weak=False)
        post_delete.connect(publish_user_change, sender=User, weak=False)
        post_save.connect(publish_session_end, sender=Session, weak=False)
