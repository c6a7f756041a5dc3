import { setTimeout } from "node:timers/promises";

// The emulator closes idle connections. After seconds of pure computing, Node needs a turn to hear of it before it reuses one.
const hearOfClosedConnections = () => setTimeout(10).then(() => setTimeout(10));

beforeAll(hearOfClosedConnections);
beforeEach(hearOfClosedConnections);
