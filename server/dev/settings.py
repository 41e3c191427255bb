from pathlib import Path

from pydantic_settings import BaseSettings

REPOSITORY_DIRECTORY = Path(__file__).parents[2]


class DevSettings(BaseSettings):
    database_url: str = "mysql://root@127.0.0.1:3306/liasse_dev"
    # Also the host of mailed links and consent pages, so a phone must be able to reach it.
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    data_directory: Path = REPOSITORY_DIRECTORY / ".data" / "dev"

    @property
    def api_origin(self) -> str:
        return f"http://{self.api_host}:{self.api_port}"

    @property
    def broker_directory(self) -> Path:
        return self.data_directory / "broker"
