/** Checks what can be checked of the native code without Xcode or the Android SDK. */
import './native/project-checks';
import './native/source-checks';
