import subprocess
import sys

import pytest

from bench.environment import build_environment
from bench.processes import find_free_port


@pytest.fixture
def environment(tmp_path):
    return build_environment(find_free_port(), find_free_port(), tmp_path)


def run_django(environment, *arguments):
    command = [sys.executable, "-m", "django", *arguments]
    return subprocess.run(command, env=environment, capture_output=True, text=True)


def test_deployment_checks_pass(environment):
    result = run_django(environment, "check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL"])
def test_missing_variable_fails_at_start_up(environment, name):
    del environment[name]

    assert f"Set the {name} environment variable" in run_django(environment, "check").stderr


def test_log_is_redacted(environment):
    script = "import logging; logging.getLogger('django.request').error('ada@example.com')"

    log_text = run_django(environment, "shell", "--command", script).stderr

    assert log_text.endswith("ERROR django.request [redacted]\n")
