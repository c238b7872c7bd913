// Preload with `node --import`. Unlike `--import tsx`, this also registers the TypeScript loader
// in worker threads on Node 20, which the report parser needs when it runs from source.
import { register } from 'tsx/esm/api'

register()
