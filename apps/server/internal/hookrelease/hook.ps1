# Downloads the Mossbit hook, checks its SHA-256, and runs `mossbit pair` with this script's arguments.
# It needs no administrator rights. To undo it, run: ~\.mossbit\bin\mossbit.exe uninstall
#
# It runs inside the user's own session, so it throws where a script file would exit.
$ErrorActionPreference = 'Stop'
$ProgressPreference = 'SilentlyContinue' # The progress bar slows downloads in Windows PowerShell 5.1.

$serverUrl = '@SERVER_URL@'

$architecture = if ('ARM64' -in $env:PROCESSOR_ARCHITECTURE, $env:PROCESSOR_ARCHITEW6432) { 'arm64' } else { 'amd64' }
$binaryUrl = "$serverUrl/hook/mossbit-windows-$architecture.exe"

$dataDirectory = [IO.Directory]::CreateDirectory((Join-Path $env:USERPROFILE '.mossbit')).FullName
$binaryPath = Join-Path $dataDirectory "download-$PID.exe"
try {
    Write-Host "Downloading Mossbit for windows-$architecture..."
    $expectedChecksum = (Invoke-WebRequest -UseBasicParsing "$binaryUrl.sha256").Content.Trim()
    [IO.File]::WriteAllBytes($binaryPath, (Invoke-WebRequest -UseBasicParsing $binaryUrl).Content)
    if ((Get-FileHash -Algorithm SHA256 -LiteralPath $binaryPath).Hash -ne $expectedChecksum) {
        throw 'The download does not match its SHA-256, so nothing was installed. Run the command again.'
    }
    $ErrorActionPreference = 'Continue' # Windows PowerShell 5.1 can treat a program's standard error as an exception.
    & $binaryPath pair --server $serverUrl @args
} finally {
    Remove-Item -LiteralPath $binaryPath -ErrorAction SilentlyContinue
}
