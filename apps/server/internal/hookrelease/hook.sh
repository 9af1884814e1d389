#!/bin/sh
# Downloads the Mossbit hook, checks its SHA-256, and runs `mossbit pair` with this script's arguments.
# It needs no sudo. To undo it, run: ~/.mossbit/bin/mossbit uninstall
set -eu

server_url='@SERVER_URL@'

exit_with_error() {
  printf 'Error: %s\n' "$1" >&2
  exit 1
}

detect_platform() {
  case $(uname -s) in
    Darwin) os=darwin ;;
    Linux) os=linux ;;
    MINGW* | MSYS* | CYGWIN*) exit_with_error "on Windows, run the app's PowerShell command instead." ;;
    *) exit_with_error "Mossbit runs on macOS, Linux and Windows, not on $(uname -s)." ;;
  esac
  case $(uname -m) in
    x86_64 | amd64) echo "$os-amd64" ;;
    aarch64 | arm64) echo "$os-arm64" ;;
    *) exit_with_error "Mossbit runs on x86-64 and 64-bit Arm processors, not on $(uname -m)." ;;
  esac
}

# Linux has sha256sum, and macOS has shasum.
calculate_checksum() {
  if command -v sha256sum >/dev/null; then sha256sum; else shasum -a 256; fi <"$1" | cut -d ' ' -f 1
}

main() {
  platform=$(detect_platform)
  binary_url="$server_url/hook/mossbit-$platform"

  # The download goes below the home directory, because /tmp may forbid execution.
  umask 077
  mkdir -p "$HOME/.mossbit"
  binary_path=$(mktemp "$HOME/.mossbit/download.XXXXXX")
  trap 'rm -f "$binary_path"' EXIT
  trap 'exit 1' INT TERM

  echo "Downloading Mossbit for $platform..." >&2
  expected_checksum=$(curl -fsSL "$binary_url.sha256") || exit_with_error "could not download $binary_url.sha256"
  curl -fsSL "$binary_url" >"$binary_path" || exit_with_error "could not download $binary_url"
  if [ "$(calculate_checksum "$binary_path")" != "$expected_checksum" ]; then
    exit_with_error "the download does not match its SHA-256, so nothing was installed. Run the command again."
  fi

  chmod u+x "$binary_path"
  "$binary_path" pair --server "$server_url" "$@"
}

# Nothing runs unless the script has arrived up to this line.
main "$@"
