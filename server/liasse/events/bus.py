from collections.abc import Callable
from contextlib import AbstractContextManager
from enum import StrEnum
from typing import Protocol


class Topic(StrEnum):
    ACCOUNT = "account"
    DOCUMENTS = "documents"
    PROCEDURES = "procedures"
    TASKS = "tasks"
    SHARES = "shares"
    CONNECTIONS = "connections"


EventListener = Callable[[str, Topic], None]


class EventBus(Protocol):
    def publish_event(self, user_id: str, topic: Topic) -> None: ...

    def subscribe_listener(self, listener: EventListener) -> AbstractContextManager[None]:
        """Call `listener`, from any thread, with the events of every process."""
