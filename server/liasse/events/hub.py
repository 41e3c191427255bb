import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from liasse.events.bus import Topic

_MAX_PENDING_EVENT_COUNT = 256


class EventHub:
    """Routes events from the bus to this process's WebSockets."""

    def __init__(self) -> None:
        self._loop = asyncio.get_running_loop()
        self._queues_by_user_id: defaultdict[str, set[asyncio.Queue[Topic]]] = defaultdict(set)

    def dispatch_event(self, user_id: str, topic: Topic) -> None:
        """Safe to call from any thread."""
        self._loop.call_soon_threadsafe(self._enqueue_event, user_id, topic)

    def _enqueue_event(self, user_id: str, topic: Topic) -> None:
        for queue in self._queues_by_user_id.get(user_id, ()):
            with suppress(asyncio.QueueFull):
                queue.put_nowait(topic)

    @contextmanager
    def open_queue(self, user_id: str) -> Iterator[asyncio.Queue[Topic]]:
        queue: asyncio.Queue[Topic] = asyncio.Queue(_MAX_PENDING_EVENT_COUNT)
        self._queues_by_user_id[user_id].add(queue)
        try:
            yield queue
        finally:
            self._queues_by_user_id[user_id].remove(queue)
            if not self._queues_by_user_id[user_id]:
                del self._queues_by_user_id[user_id]
