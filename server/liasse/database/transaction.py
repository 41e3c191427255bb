"""The unit of work of one request or one job step."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import date
from functools import partial

import structlog
from sqlalchemy.orm import Session

from liasse.accounts.models import User
from liasse.clock import get_paris_date
from liasse.encryption.cipher import Cipher
from liasse.errors import ApiError
from liasse.events.bus import Topic
from liasse.jobs.job import Job
from liasse.services import Services

logger = structlog.get_logger()


class Transaction:
    """A database session, and the side effects that wait for its outcome."""

    def __init__(self, services: Services, session: Session) -> None:
        self.services = services
        self.session = session
        self.now = services.clock.get_now()
        self._jobs: list[Callable[[], None]] = []
        self._events: set[tuple[str, Topic]] = set()
        self._keys_to_delete_on_commit: list[str] = []
        self._keys_to_delete_on_rollback: list[str] = []

    @property
    def today(self) -> date:
        return get_paris_date(self.now)

    def start_snapshot(self) -> None:
        """Make every read see the same committed state. Call it before the first statement."""
        self.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})

    def get_cipher(self, user: User) -> Cipher:
        return self.services.keyring.unwrap_data_key(user.id, user.master_key_id, user.wrapped_key)

    def enqueue_job(self, job: Job, *record_ids: str) -> None:
        """Send `job` after the commit. Messages are not encrypted, so they hold only ids."""
        self._jobs.append(partial(self.services.job_queue.send_job, job, record_ids))

    def publish_event(self, user_id: str, *topics: Topic) -> None:
        """Tell the user's open apps, after the commit, which topics to refetch."""
        self._events.update((user_id, topic) for topic in topics)

    def delete_objects_on_commit(self, *keys: str) -> None:
        self._keys_to_delete_on_commit.extend(keys)

    def delete_objects_on_rollback(self, *keys: str) -> None:
        self._keys_to_delete_on_rollback.extend(keys)

    def commit(self) -> None:
        # If the commit raises, its outcome is unknown: the objects stay for the orphan job.
        self.session.commit()
        _run_side_effects(self._jobs)
        publish_event = self.services.event_bus.publish_event
        _run_side_effects([partial(publish_event, *event) for event in sorted(self._events)])
        self._delete_objects(self._keys_to_delete_on_commit)

    def rollback(self) -> None:
        self.session.rollback()
        self._delete_objects(self._keys_to_delete_on_rollback)

    def _delete_objects(self, keys: list[str]) -> None:
        _run_side_effects([partial(self.services.object_store.delete_object, key) for key in keys])


def _run_side_effects(side_effects: list[Callable[[], None]]) -> None:
    """A failure does not fail the request: periodic jobs requeue lost jobs and remove orphans."""
    try:
        for side_effect in side_effects:
            side_effect()
    except Exception:
        logger.exception("side_effect_failed")


@contextmanager
def begin_transaction(services: Services) -> Iterator[Transaction]:
    with Session(services.engine, expire_on_commit=False) as session:
        transaction = Transaction(services, session)
        try:
            yield transaction
        except Exception as error:
            if isinstance(error, ApiError) and error.commits_changes:
                transaction.commit()
            else:
                transaction.rollback()
            raise
        transaction.commit()
