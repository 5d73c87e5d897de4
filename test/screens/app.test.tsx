// Jest loads the whole app anew for each test file, so every screen test runs from this one.
import './offline';
import './online';
