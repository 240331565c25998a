"""Writes SigLIP 2's picture half as a graph with no weights, and the list of weights to fetch."""

import json

import numpy as np
import onnx
from onnx import TensorProto, helper, numpy_helper

from publisher import MODELS, SIDE
from weights import find_weights

PATCH = 16
PATCHES = (SIDE // PATCH) ** 2
WIDTH = 768
HEADS = 12
LAYERS = 12

RUNTIME = "com.microsoft"
RUNTIME_OPERATORS = {"DynamicQuantizeMatMul", "FastGelu", "MultiHeadAttention"}

nodes: list[onnx.NodeProto] = []


def node(operator: str, *inputs: str, output: str = "", **attributes: object) -> str:
    output = output or str(len(nodes))
    domain = RUNTIME if operator in RUNTIME_OPERATORS else ""
    nodes.append(helper.make_node(operator, inputs, [output], domain=domain, **attributes))
    return output


def number(value: float) -> str:
    return node("Constant", value=numpy_helper.from_array(np.array(value, np.float32)))


def integers(*values: int) -> str:
    return node("Constant", value_ints=values)


def normalise(tokens: str, name: str) -> str:
    return node("LayerNormalization", tokens, f"{name}.weight", f"{name}.bias", epsilon=1e-6)


def linear(tokens: str, prefix: str, bias: bool = True) -> str:
    inputs = [f"{prefix}weight", f"{prefix}weight.scales", "", f"{prefix}bias" if bias else ""]
    return node("DynamicQuantizeMatMul", tokens, *inputs)


def feed_forward(tokens: str, name: str) -> str:
    hidden = node("FastGelu", linear(tokens, f"{name}.fc1."))
    # A few tokens here are a hundred times the rest. On one shared scale, 8 bits would round the
    # rest away: the vector's cosine with the original's falls from 0.99 to 0.8.
    peak = node("Add", node("ReduceMax", hidden, axes=[2]), number(1))
    product = linear(node("Div", hidden, peak), f"{name}.fc2.", bias=False)
    return node("Add", node("Mul", product, peak), f"{name}.fc2.bias")


def attend(query: str, key: str, value: str, name: str) -> str:
    mixed = node("MultiHeadAttention", query, key, value, num_heads=HEADS)
    return linear(mixed, f"{name}.out_proj.")


def to_tokens(photo: str) -> str:
    centred = node("Sub", node("Mul", photo, number(2)), number(1))
    name = "embeddings.patch_embedding"
    patches = node("Conv", centred, f"{name}.weight", f"{name}.bias", strides=[PATCH, PATCH])
    rows = node("Transpose", node("Reshape", patches, integers(1, WIDTH, PATCHES)), perm=[0, 2, 1])
    return node("Add", rows, "embeddings.position_embedding.weight")


def layer(tokens: str, name: str) -> str:
    seen = normalise(tokens, f"{name}.layer_norm1")
    query, key, value = (linear(seen, f"{name}.self_attn.{part}_proj.") for part in "qkv")
    tokens = node("Add", tokens, attend(query, key, value, f"{name}.self_attn"))
    seen = normalise(tokens, f"{name}.layer_norm2")
    return node("Add", tokens, feed_forward(seen, f"{name}.mlp"))


def pool(tokens: str) -> str:
    """A learnt probe attends to the tokens. One matrix makes its query, and keys and values."""
    projected = linear(node("Concat", "head.probe", tokens, axis=1), "head.attention.in_proj_")

    def part(third: int, first: int, end: int) -> str:
        starts, ends = integers(first, third * WIDTH), integers(end, (third + 1) * WIDTH)
        return node("Slice", projected, starts, ends, integers(1, 2))

    end = 1 + PATCHES
    pooled = attend(part(0, 0, 1), part(1, 1, end), part(2, 1, end), "head.attention")
    return node("Add", pooled, feed_forward(normalise(pooled, "head.layernorm"), "head.mlp"))


def main() -> None:
    tokens = to_tokens("photo")
    for index in range(LAYERS):
        tokens = layer(tokens, f"encoder.layers.{index}")
    node("LpNormalization", pool(normalise(tokens, "post_layernorm")), output="vector")

    weights = find_weights()
    graph = helper.make_graph(
        nodes,
        "recogniser",
        [helper.make_tensor_value_info("photo", TensorProto.FLOAT, [1, 3, SIDE, SIDE])],
        [helper.make_tensor_value_info("vector", TensorProto.FLOAT, [1, 1, WIDTH])],
        weights.references(),
    )
    operators = [helper.make_opsetid("", 17), helper.make_opsetid(RUNTIME, 1)]
    model = helper.make_model(graph, opset_imports=operators, ir_version=9)
    (MODELS / "recogniser.onnx").write_bytes(model.SerializeToString())
    (MODELS / "recogniser.json").write_text(json.dumps(weights.manifest()) + "\n")


if __name__ == "__main__":
    main()
