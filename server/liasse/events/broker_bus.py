from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread
from typing import Any
from uuid import uuid4

from kombu import Connection, Exchange, Queue
from kombu.mixins import ConsumerMixin
from kombu.pools import producers

from liasse.events.bus import EventListener, Topic
from liasse.jobs.broker import PUBLISH_RETRY_POLICY, Broker

_EXCHANGE = Exchange("liasse.events", type="fanout")


class _EventConsumer(ConsumerMixin):  # type: ignore[misc]
    """Reconnects by itself after the broker restarts."""

    def __init__(self, connection: Connection, listener: EventListener) -> None:
        self.connection = connection
        self._listener = listener

    def get_consumers(self, consumer_class: Any, channel: Any) -> list[Any]:
        queue = Queue(f"liasse.events.{uuid4()}", _EXCHANGE, durable=False, exclusive=True)
        return [consumer_class(queues=[queue], callbacks=[self._forward_event], no_ack=True)]

    def _forward_event(self, body: dict[str, str], message: object) -> None:
        self._listener(body["userId"], Topic(body["topic"]))


class BrokerEventBus:
    """Carries events to every API process through a fanout exchange."""

    def __init__(self, broker: Broker) -> None:
        self._connection = broker.create_connection()

    def publish_event(self, user_id: str, topic: Topic) -> None:
        with producers[self._connection].acquire(block=True) as producer:
            producer.publish(
                {"userId": user_id, "topic": topic.value},
                exchange=_EXCHANGE,
                declare=[_EXCHANGE],
                retry=True,
                retry_policy=PUBLISH_RETRY_POLICY,
            )

    @contextmanager
    def subscribe_listener(self, listener: EventListener) -> Iterator[None]:
        consumer = _EventConsumer(self._connection, listener)
        Thread(target=consumer.run, name="event-consumer", daemon=True).start()
        try:
            yield
        finally:
            consumer.should_stop = True
